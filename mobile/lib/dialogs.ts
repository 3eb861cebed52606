/** One dialog for every platform, since `Alert.alert` does nothing on the web. `DialogHost` draws it. */
import { Signal } from './signal';

export interface Choice<T> {
  label: string;
  value: T;
  kind?: 'primary' | 'secondary' | 'danger';
}

export interface Question<T> {
  title: string;
  message?: string;
  choices: Choice<T>[];
  /** The button that answers null. */
  dismiss?: string;
}

export interface OpenDialog extends Question<unknown> {
  answer(value: unknown): void;
}

export const openDialogs = new Signal<OpenDialog[]>([]);

/** The chosen value, or null if the user backs out. */
export function ask<T>(question: Question<T>): Promise<T | null> {
  return new Promise((resolve) => {
    openDialogs.set([
      ...openDialogs.get(),
      { ...question, answer: (value) => resolve(value as T | null) },
    ]);
  });
}

export async function confirm(options: {
  title: string;
  message?: string;
  action: string;
  danger?: boolean;
  dismiss?: string;
}): Promise<boolean> {
  const { action, danger, ...question } = options;
  return (
    (await ask({
      ...question,
      choices: [{ label: action, value: true, kind: danger ? 'danger' : 'primary' }],
    })) ?? false
  );
}

export async function tell(title: string, message?: string): Promise<void> {
  await ask({ title, message, choices: [], dismiss: 'OK' });
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
