import type {PropsWithChildren} from 'react';

import {GroupedCard} from '../../../components/ui/GroupedCard';
import {SectionTitle} from '../../../components/ui/SectionTitle';

export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{title: string}>) {
  return (
    <>
      <SectionTitle title={title} />
      <GroupedCard>{children}</GroupedCard>
    </>
  );
}
