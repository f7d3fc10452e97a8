// iOS has no network permission to give up, and ML Kit no switch for its metrics. So Google's API
// domains are pinned to a key that no server has, and the system refuses each connection.
// List this before expo-notifications, or the push entitlement comes back.
import {
  type ConfigPlugin,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} from "expo/config-plugins";

/** A pin reaches one level of subdomains, such as firebaselogging.googleapis.com. */
const DOMAINS = ["googleapis.com", "google.com"];

const NO_KEY = {
  NSIncludesSubdomains: true,
  NSPinnedCAIdentities: [{ "SPKI-SHA256-BASE64": Buffer.alloc(32).toString("base64") }],
};

const withPins: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      // For a development build to reach Metro.
      NSAllowsLocalNetworking: true,
      NSPinnedDomains: Object.fromEntries(DOMAINS.map((domain) => [domain, NO_KEY])),
    };
    return mod;
  });

const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

const withIosPrivacy: ConfigPlugin = (config) => withPlugins(config, [withPins, withoutPush]);

export default withIosPrivacy;
