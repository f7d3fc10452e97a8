import type { PermissionState } from "@/types/device";

export async function browserPermission(name: PermissionName): Promise<PermissionState> {
  const { state } = await navigator.permissions.query({ name });
  return state === "prompt" ? "undecided" : state;
}
