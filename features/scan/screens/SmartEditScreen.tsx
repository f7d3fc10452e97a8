export function SmartEditScreen() {
  return null;
}
