// The three reasons to open the camera: a new scan, more pages for a saved one, and a retake.
import { useNavigation } from "@react-navigation/native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ScreenProps } from "@/types/routes";

import { CameraStage } from "../components/capture/CameraStage";
import { useDiscardScan } from "../hooks/useDiscardScan";

export function CaptureScreen() {
  const { navigate } = useNavigation();
  const discard = useDiscardScan(() => navigate("Tabs", { screen: "Files" }));
  return <CameraStage onClose={discard} onDone={() => navigate("Review")} />;
}

export function AddPagesScreen({ route, navigation }: ScreenProps<"AddPages">) {
  return (
    <CameraStage
      documentId={route.params.documentId}
      bottomInset={useSafeAreaInsets().bottom}
      onClose={navigation.goBack}
      onDone={navigation.goBack}
    />
  );
}

export function RetakeScreen({ route, navigation }: ScreenProps<"Retake">) {
  return (
    <CameraStage
      documentId={route.params.documentId}
      slot={route.params.pageId}
      bottomInset={useSafeAreaInsets().bottom}
      onClose={navigation.goBack}
      onDone={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
