// React Native measures text by its letters' advances, and from Android 15 on a text view breaks
// lines by their ink. Devanagari's headline overhangs, so a label would lose its last word.
import { AndroidConfig, type ConfigPlugin, withAndroidStyles } from "expo/config-plugins";

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

const withWholeLabels: ConfigPlugin = (config) =>
  withAndroidStyles(config, (mod) => {
    mod.modResults = assignStylesValue(mod.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: "android:useBoundsForWidth",
      value: "false",
      targetApi: "35",
    });
    return mod;
  });

export default withWholeLabels;
