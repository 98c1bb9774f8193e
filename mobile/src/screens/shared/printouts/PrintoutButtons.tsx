import { type ReactElement, useState } from 'react';
import { Button, Notice, Stack } from '../../../components';
import { reportError } from '../../../device/crashReports';
import { canSharePdf, printPage, sharePageAsPdf } from '../../../device/printing';
import { t } from '../../../i18n';
import { type Printout, printoutHtml } from './page';

export function PrintoutButtons({ printout }: { printout: () => Printout }): ReactElement {
  const [failure, setFailure] = useState<string | null>(null);

  async function send(output: typeof sharePageAsPdf, failureText: string): Promise<void> {
    setFailure(null);
    try {
      const page = printout();
      await output(printoutHtml(page), page.title);
    } catch (error) {
      reportError(error);
      setFailure(failureText);
    }
  }

  return (
    <Stack>
      <Button
        variant="outline"
        icon="printer"
        label={t(canSharePdf ? 'printout.print' : 'printout.printOrSave')}
        onPress={() => send(printPage, t('printout.printFailed'))}
      />
      {canSharePdf && (
        <Button
          variant="outline"
          icon="share"
          label={t('printout.share')}
          onPress={() => send(sharePageAsPdf, t('printout.shareFailed'))}
        />
      )}
      {failure && <Notice tone="red" message={failure} />}
    </Stack>
  );
}
