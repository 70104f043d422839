import type { Resident } from '@care/contract';
import type { ComponentProps, ReactNode } from 'react';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ResidentSearch } from '../../components/residents/ResidentSearch';
import { useDraftFamilyIds } from '../../hooks/useCounts';

interface RecipientListProps extends Pick<
  ComponentProps<typeof ResidentSearch>,
  'settingId' | 'draftFamilyIds' | 'sentFamilyIds' | 'searchKey' | 'children'
> {
  title: string;
  titleActions?: ReactNode;
  /** Set where a choice gives a finished text to a family, so that a row ignores a tap just after it has appeared. */
  guarded?: boolean;
  onChoose(resident: Resident): unknown;
}

/** The residents whose family can be written to. Children stand between the search field and the list. */
export function RecipientList({
  title,
  titleActions,
  draftFamilyIds,
  onChoose,
  ...search
}: RecipientListProps) {
  const withAnyDraft = useDraftFamilyIds(search.settingId);
  return (
    <ScreenFrame title={title} actions={titleActions}>
      <ResidentSearch
        {...search}
        status="active"
        draftFamilyIds={draftFamilyIds ?? withAnyDraft}
        onPress={onChoose}
      />
    </ScreenFrame>
  );
}
