// Keeps a crash inside its screen, and shows a way back.
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startOver = () => navigation.reset({ routes: [{ name: "Tabs" }] });
  return (
    <Screen>
      <Notice
        failed
        icon="alert-circle-outline"
        title={t("shell.crashed")}
        text={t("shell.crashedHint")}
        buttons={[
          { label: t("common.retry"), onPress: resetErrorBoundary },
          { label: t("shell.toFiles"), onPress: startOver },
        ]}
      />
    </Screen>
  );
}

export function guardScreen({ children }: { children: ReactElement }) {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
