// The ways out of an editing screen. Going back asks first if that would throw changes away.
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useLayoutEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { askToDiscard } from "@/components/dialogs";
import { attempt } from "@/components/overlay";
import { useApp } from "@/hooks/useApp";
import { useBackButton } from "@/hooks/useBackButton";
import { changeRecipes } from "@/services/draft";
import type { Recipe } from "@/types/recipe";

/** `edits` are by page id. */
export function useLeaving(edits: Record<string, Partial<Recipe>>) {
  const { t } = useTranslation();
  const ctx = useApp();
  const navigation = useNavigation();
  const [applying, setApplying] = useState(false);

  // A second tap must not take the screen below with it.
  const cancel = () => navigation.isFocused() && navigation.goBack();

  async function back() {
    if (Object.keys(edits).length === 0 || (await askToDiscard(t("edit.discardText")))) cancel();
  }

  async function apply() {
    setApplying(true);
    await attempt(async () => {
      await changeRecipes(ctx, edits);
      cancel();
    });
    setApplying(false);
  }

  useBackButton(useIsFocused(), back);
  // On iOS, a stroke to the right would swipe the screen away.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  const buttons = [
    { label: t("common.cancel"), onPress: cancel },
    { label: t("common.apply"), disabled: applying, onPress: apply },
  ];
  return { back, cancel, buttons };
}
