// A part of a screen that does not scroll. Large type grows less in it, to leave room for the rest.
import { createContext } from "react";
import { View, type ViewProps } from "react-native";

/** How many times its usual size the phone's setting may make type. */
export const TypeLimit = createContext(2);

export function Bar(props: ViewProps) {
  return (
    <TypeLimit value={1.3}>
      <View {...props} />
    </TypeLimit>
  );
}
