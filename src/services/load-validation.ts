export function loadValidation(): Promise<typeof import('./validation')> {
  return import('./validation');
}
