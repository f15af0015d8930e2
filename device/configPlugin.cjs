const {
  withEntitlementsPlist,
  withGradleProperties,
} = require("expo/config-plugins");

const STORAGE_SIZE = {
  type: "property",
  key: "AsyncStorage_db_size_in_MB",
  value: "100",
};

// Android's default of 6 MB leaves no room for decades of history beside a restore in progress.
const withRoomyStorage = (config) =>
  withGradleProperties(config, (mod) => ({
    ...mod,
    modResults: [
      ...mod.modResults.filter(({ key }) => key !== STORAGE_SIZE.key),
      STORAGE_SIZE,
    ],
  }));

// expo-notifications asks for the push entitlement, but every reminder here is local.
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

// Mods run last to first, so app.json lists this plugin before expo-notifications.
module.exports = (config) => withoutPush(withRoomyStorage(config));
