/** Why a save was turned down, in a keeper's words. */
export interface Refusal {
  code: RefusalCode;
  message: string;
}

export const REFUSAL_STATUS = { invalid: 400, tier: 402, role: 403, rule: 409 } as const;
export type RefusalCode = keyof typeof REFUSAL_STATUS;

export function refuse(message: string, code: RefusalCode = 'rule'): Refusal {
  return { code, message };
}

export class RefusalError extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.message);
    this.name = 'RefusalError';
  }
}
