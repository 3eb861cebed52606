import { Signal } from './signal';

export interface Toast {
  message: string;
  action?: { label: string; run(): void };
}

export const currentToast = new Signal<Toast | null>(null);

export function showToast(toast: Toast): void {
  currentToast.set(toast);
}
