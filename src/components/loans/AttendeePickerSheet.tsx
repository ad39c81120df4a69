import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import { Button } from '@/components/ui/Button';
import { getRowPosition } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet/Sheet';
import type { AttendeeChoice, Borrower } from '@/domain/attendeeChoices';
import type { EventView } from '@/domain/eventView';
import { useAttendeeChoices } from '@/hooks/useAttendeeChoices';
import { useSearch } from '@/hooks/useSearch';
import { isHandlingSecondTap } from '@/utils/doubleTap';

import { AttendeeChoiceRow } from './AttendeeChoiceRow';
import { AttendeeSearchBar } from './AttendeeSearchBar';
import { NewAttendeeSheet } from './NewAttendeeSheet';

interface AttendeePickerSheetProps {
  view: EventView;
  title: string;
  header?: ReactNode;
  excludedId?: string | null;
  /** The label of the button that adds a new attendee and picks them. */
  addLabel: string;
  /** Adds a confirmation button. Without it, one tap on an attendee picks them. */
  getConfirmLabel?: (name: string) => string;
  onPick: (borrower: Borrower) => unknown;
  onClose: () => void;
}

function getSearchText({ name, attendee }: AttendeeChoice): string {
  return `${name} ${attendee.contact}`;
}

export function AttendeePickerSheet({
  view,
  title,
  header,
  excludedId,
  addLabel,
  getConfirmLabel,
  onPick,
  onClose,
}: AttendeePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const choices = useAttendeeChoices(view, excludedId);
  const { query, setQuery, matches } = useSearch(choices, getSearchText);
  const [selection, setSelection] = useState<Borrower | null>(null);
  const [isAdding, setIsAdding] = useState(choices.length === 0);
  const selectedChoice = matches.find(({ id }) => id === selection?.id);

  const needsConfirmation = getConfirmLabel !== undefined;
  const openNewAttendeeForm = useCallback(() => setIsAdding(true), []);

  const handleChoicePress = useLatestCallback((borrower: Borrower) => {
    if (needsConfirmation) setSelection(borrower);
    else if (!isHandlingSecondTap()) void onPick(borrower);
  });

  const handleSearchSubmit = useLatestCallback(() => {
    const [firstMatch] = matches;
    if (!firstMatch) openNewAttendeeForm();
    else if (selectedChoice) void onPick(selectedChoice);
    else if (query.trim() && matches.length === 1) handleChoicePress(firstMatch);
  });

  const list = useMemo(
    () => ({
      rows: matches,
      getKey: ({ id }: AttendeeChoice) => id,
      renderRow: (choice: AttendeeChoice, index: number) => (
        <AttendeeChoiceRow
          {...choice}
          isSelected={needsConfirmation ? choice === selectedChoice : undefined}
          onPress={handleChoicePress}
          {...getRowPosition(index, matches.length)}
        />
      ),
    }),
    [matches, needsConfirmation, selectedChoice, handleChoicePress],
  );

  async function handleAdded(borrower: Borrower): Promise<void> {
    await onPick(borrower);
    // The sheet stays open if the pick fails, and a retry must not add the attendee again.
    setQuery('');
    setSelection(borrower);
    setIsAdding(false);
  }

  if (isAdding) {
    return (
      <NewAttendeeSheet
        view={view}
        header={header}
        initialName={query.trim()}
        submitLabel={addLabel}
        onAdded={handleAdded}
        onBack={choices.length > 0 ? () => setIsAdding(false) : undefined}
        onClose={onClose}
      />
    );
  }

  const addButton = (
    <Button
      size="large"
      icon="person-add-outline"
      label={t('loans.picker.addNamed', { name: query.trim() })}
      onPress={openNewAttendeeForm}
    />
  );
  const confirmButton = getConfirmLabel && (
    <Button
      size="large"
      label={selectedChoice ? getConfirmLabel(selectedChoice.name) : t('loans.picker.choosePerson')}
      disabled={!selectedChoice}
      onPress={() => selectedChoice && onPick(selectedChoice)}
    />
  );

  return (
    <Sheet
      title={title}
      header={header}
      toolbar={
        <AttendeeSearchBar
          query={query}
          onQueryChange={setQuery}
          onSubmit={handleSearchSubmit}
          onAdd={openNewAttendeeForm}
        />
      }
      list={list}
      footer={query.trim() && matches.length === 0 ? addButton : confirmButton}
      onClose={onClose}
    />
  );
}
