import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {Row} from 'components/Row';
import {commonText} from 'i18n/en/common';
import {exportText} from 'i18n/en/export';
import type {ReactElement} from 'react';
import type {ExportModel} from './useExport';

/** What an export has to ask or say. It takes its place in the page, so it never covers a clock. */
export function ExportNotice({
  model,
}: {
  model: ExportModel;
}): ReactElement | null {
  if (model.failure !== null) {
    return (
      <Notice problem testID="export-failure" message={model.failure}>
        <Button label={commonText.ok} onPress={model.dismiss} />
      </Notice>
    );
  }
  return model.needsSignature ? (
    <Notice message={exportText.noSignature}>
      <Row wrap>
        <Button
          grow
          tone="accent"
          icon="draw"
          label={exportText.drawSignature}
          testID="draw-signature"
          onPress={model.drawSignature}
        />
        <Button
          grow
          label={exportText.unsigned}
          testID="export-unsigned"
          onPress={model.exportUnsigned}
        />
        <Button
          iconOnly
          icon="close"
          label={commonText.cancel}
          onPress={model.dismiss}
        />
      </Row>
    </Notice>
  ) : null;
}
