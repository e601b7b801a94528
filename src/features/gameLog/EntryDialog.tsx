import {Dialog} from 'components/Dialog';
import {commonText} from 'i18n/en/common';
import {logText} from 'i18n/en/log';
import type {ReactElement} from 'react';
import {EntryFields} from './EntryFields';
import {useEntryForm, type EntryFormOptions} from './useEntryForm';

export function EntryDialog(options: EntryFormOptions): ReactElement {
  const form = useEntryForm(options);
  return (
    <Dialog
      title={form.setType ? logText.insertTitle : logText.editTitle}
      confirmLabel={commonText.save}
      onConfirm={form.save}
      onCancel={options.onDone}>
      <EntryFields form={form} />
    </Dialog>
  );
}
