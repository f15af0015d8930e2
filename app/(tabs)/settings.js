import {
  LanguageChips,
  NotificationRows,
  ToneChoice,
} from "../../components/settings/index.js";
import {
  Button,
  Group,
  Heading,
  Labelled,
  Row,
  Screen,
  Segmented,
} from "../../components/ui/index.js";
import { THEMES, UNIT_SYSTEMS } from "../../constants/options.js";
import { useSettings } from "../../hooks/useSettings.js";

export default function Settings() {
  const { t, profile, setPreference, ...settings } = useSettings();
  const nameOf = (option) => t(`options.${option}`);
  return (
    <Screen isTab>
      <Heading title={t("tabs.settings")} />
      <Group title={t("preview.yourDay")}>
        <Row
          title={t("settings.windDown")}
          value={settings.windDown}
          onPress={settings.openWindDown}
        />
        <Row title={t("settings.retake")} onPress={settings.openQuiz} />
      </Group>
      <ToneChoice
        value={profile.tone}
        onChange={(tone) => setPreference({ tone })}
      />
      <NotificationRows {...settings.notifications} />
      <Labelled label={t("settings.language")}>
        <LanguageChips onChange={settings.setLanguage} />
      </Labelled>
      <Segmented
        label={t("settings.units")}
        options={UNIT_SYSTEMS}
        nameOf={nameOf}
        value={profile.unitSystem}
        onChange={(unitSystem) => setPreference({ unitSystem })}
      />
      <Segmented
        label={t("settings.theme")}
        options={THEMES}
        nameOf={nameOf}
        value={settings.theme}
        onChange={settings.setTheme}
      />
      {settings.blockedCreators.length > 0 && (
        <Group title={t("settings.blocked")}>
          {settings.blockedCreators.map((creator) => (
            <Row key={creator.id} byUser title={creator.name}>
              <Button
                kind="outline"
                compact
                title={t("settings.unblock")}
                onPress={() => settings.unblock(creator)}
              />
            </Row>
          ))}
        </Group>
      )}
      <Group>
        <Row title={t("backup.title")} onPress={settings.openBackup} />
        <Row title={t("legal.about.title")} onPress={settings.openAbout} />
      </Group>
    </Screen>
  );
}
