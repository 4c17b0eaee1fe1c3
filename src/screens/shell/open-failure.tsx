import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Refusal } from '@/core/refusal';
import { t } from '@/core/text/translate';
import { Button } from '@/ui/button';
import { Empty } from '@/ui/notice';
import { Screen } from '@/ui/screen';

export function OpenFailure({ error, retry }: { error: unknown; retry(): void }): ReactNode {
  return (
    <Screen root title={t('common.appName')}>
      <Empty
        icon={CircleAlert}
        title={error instanceof Refusal ? error.message : t('common.openFailed')}
        message={t('common.untouched')}
      >
        <Button label={t('common.tryAgain')} onPress={retry} />
      </Empty>
    </Screen>
  );
}
