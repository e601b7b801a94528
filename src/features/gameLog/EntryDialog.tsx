import {Dialog} from 'components/Dialog';
import {commonText} from 'i18n/en/common';
import {logText} from 'i18n/en/log';
import {summaryText} from 'i18n/en/summary';
import type {ReactElement} from 'react';
import {EntryError, EntryFields} from './EntryFields';
import {useEntryForm, type EntryFormOptions} from './useEntryForm';

export function EntryDialog(options: EntryFormOptions): ReactElement {
  const form = useEntryForm(options);
  // Summary's Add incident has already said what is being added.
  const addingNote = options.subject === 'incident';
  const title = form.setType ? logText.insertTitle : logText.editTitle;
  return (
    <Dialog
      title={addingNote ? summaryText.addIncident : title}
      confirmLabel={commonText.save}
      onConfirm={form.save}
      onCancel={options.onDone}>
      <EntryFields form={addingNote ? {...form, setType: undefined} : form} />
      <EntryError form={form} />
    </Dialog>
  );
}
