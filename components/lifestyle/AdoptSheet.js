import { useLocale } from "../../context/ThemeContext.js";
import {
  Button,
  CheckRow,
  ChoiceCards,
  Deferred,
  Group,
  LateSheet,
  Notice,
  Problem,
} from "../ui/index.js";
import AdoptionPreview from "./AdoptionPreview.js";

const MODES = ["overlay", "replace"];

export default function AdoptSheet({
  title,
  choice,
  choose,
  isAlreadyAdopted,
  goingOff,
  otherLifestyles,
  preview,
  problem,
  confirm,
  close,
}) {
  const { t } = useLocale();
  const footer = (
    <>
      <Problem error={problem} />
      <Button
        title={t(`adopt.modes.${choice.mode}.confirm`)}
        onPress={confirm}
      />
    </>
  );
  return (
    <LateSheet
      title={t("adopt.title", { title })}
      footer={footer}
      onClose={close}
    >
      <ChoiceCards
        label={t("lifestyle.adopt")}
        options={MODES}
        nameOf={(mode) => t(`adopt.modes.${mode}.name`)}
        describe={(mode) => t(`adopt.modes.${mode}.hint`)}
        value={choice.mode}
        onChange={(mode) => choose({ mode })}
      />
      {isAlreadyAdopted && <Notice body={t("adopt.renews")} />}
      {goingOff !== "" && (
        <Notice
          role="status"
          icon="warning"
          color="warning"
          title={t("adopt.goingOff")}
          body={goingOff}
        />
      )}
      {choice.mode === "replace" && otherLifestyles !== "" && (
        <Group>
          <CheckRow
            title={t("adopt.includeLifestyles")}
            subtitle={
              choice.includeLifestyles
                ? otherLifestyles
                : t("adopt.staying", { lifestyles: otherLifestyles })
            }
            checked={choice.includeLifestyles}
            onChange={(includeLifestyles) => choose({ includeLifestyles })}
          />
        </Group>
      )}
      <Deferred>
        <AdoptionPreview {...preview} />
      </Deferred>
    </LateSheet>
  );
}
