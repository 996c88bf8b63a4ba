import { DATE_ORDERS } from '@jiu-jitsu/domain/members';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { SERVER_URL } from '@/api/client';
import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormFooter } from '@/components/form/FormFooter';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { EmptyState, LoadingRows } from '@/components/States';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { ScreenProps } from '@/navigation/types';
import { pickFile } from '@/utils/sharing';

import { WithAcademy } from '../WithAcademy';
import { ImportOutcome, ImportPreview } from './ImportPreview';
import { useRosterImport } from './useRosterImport';

function Import({ id }: { id: string }) {
  const { t } = useTranslation();
  const job = useRosterImport(id);
  const [pasted, setPasted] = useState('');
  const { result, failure, isBusy, options } = job;
  const leave = useLeaveGuard(!job.isStored && (pasted !== '' || result !== undefined));
  const screen = { title: t('members.import.title'), width: 'form' } as const;
  const asksDateOrder = failure?.code === 'ambiguous_dates' || options.dateOrder !== undefined;

  async function chooseFile(): Promise<void> {
    const file = await pickFile('.csv,.tsv,.txt,.xlsx', `${SERVER_URL}/academies/${id}/import`);
    if (file) await job.start(file);
  }

  if (result && job.isStored) {
    return (
      <Screen {...screen} footer={<Button label={t('members.import.seeRoster')} onPress={() => leave()} />}>
        <Notice tone="success" icon="check-circle" text={t('members.import.done')} />
        <ImportOutcome result={result} />
      </Screen>
    );
  }

  if (result || asksDateOrder) {
    const isReady = result && result.added + result.updated > 0 && failure?.status !== 422;
    return (
      <Screen
        {...screen}
        footer={
          <FormFooter
            failure={failure}
            label={t('members.import.store')}
            disabled={!isReady}
            isBusy={isBusy}
            onPress={job.store}
          />
        }
      >
        {asksDateOrder && (
          <ChoiceField
            label={t('members.import.dateOrder')}
            options={DATE_ORDERS.map((value) => ({ value, label: t(`members.import.${value}`) }))}
            value={options.dateOrder ?? null}
            onChange={(dateOrder) => job.choose({ dateOrder })}
          />
        )}
        {result ? <ImportPreview result={result} job={job} /> : isBusy && <LoadingRows />}
        <Button kind="text" label={t('members.import.startOver')} onPress={job.reset} />
      </Screen>
    );
  }

  return (
    <Screen
      {...screen}
      footer={
        <FormFooter
          failure={failure}
          label={t('members.import.preview')}
          disabled={pasted.trim() === '' && !isBusy}
          isBusy={isBusy}
          onPress={() => job.start(pasted)}
        />
      }
    >
      <EmptyState icon="file-text" title={t('members.startTitle')} body={t('members.import.intro')}>
        {Platform.OS === 'web' && <Button icon="upload" label={t('members.import.chooseFile')} onPress={chooseFile} />}
      </EmptyState>
      <TextField
        label={t('members.import.paste')}
        hint={t('members.import.pasteHint')}
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        value={pasted}
        onChange={setPasted}
        style={{ height: 180 }}
      />
    </Screen>
  );
}

export function ImportScreen({ route }: ScreenProps<'ImportRoster'>) {
  return (
    <WithAcademy id={route.params.id} title={useTranslation().t('members.import.title')} least="owner">
      {({ id }) => <Import id={id} />}
    </WithAcademy>
  );
}
