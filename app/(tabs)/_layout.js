import { Tabs } from "expo-router/js-tabs";
import { TabBar } from "../../components/shell/index.js";

const OPTIONS = { headerShown: false };
const TABS = ["index", "habits", "store", "settings", "account"];

const renderTabBar = (props) => <TabBar {...props} />;

export default function TabsLayout() {
  return (
    <Tabs tabBar={renderTabBar} screenOptions={OPTIONS}>
      {TABS.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
