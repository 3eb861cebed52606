import type { Ability } from '@cemetery/core/rules/access';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { MenuCard } from '@/components/ui/MenuCard';
import { useGuard, useRefusal } from '@/hooks/useAccess';

type Props = Omit<ComponentProps<typeof MenuCard>, 'onPress' | 'locked'> & {
  href: string;
  ability: Ability;
};

/** Left out for a role that can never use it; locked on a plan that doesn't have it. */
export function GuardedCard({ href, ability, ...card }: Props): ReactElement | null {
  const refusal = useRefusal(ability);
  const guard = useGuard();
  if (refusal?.code === 'role') return null;
  return (
    <MenuCard
      {...card}
      locked={refusal !== null}
      onPress={() => guard(refusal) && router.push(href)}
    />
  );
}
