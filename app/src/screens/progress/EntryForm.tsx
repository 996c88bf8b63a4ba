import type { Problems } from '@jiu-jitsu/domain/problems';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { editOf, type Edit, type Write } from '@/api/defineWrite';
import { NOT_AVAILABLE } from '@/api/failure';
import { Button } from '@/components/Button';
import { confirm } from '@/components/ConfirmDialog';
import { FormFooter } from '@/components/form/FormFooter';
import { Card } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { ErrorState, LoadingRows } from '@/components/States';
import type { Form } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useWrite } from '@/hooks/useWrite';

interface Removal<Entry> {
  write: Write<Entry>;
  /** What will be lost. */
  body: string;
}

interface EntryFormProps<Values extends object, Entry> {
  form: Form<Values>;
  /** Its label is the screen's title. */
  write: Write<Entry>;
  draftKey?: string;
  entry: Entry;
  /** The record that the form opened on, unless it is new. An edit sends only what differs from it. */
  original?: Edit<Entry>;
  problems: Problems<keyof Values & string>;
  removal?: Removal<Entry>;
  children: ReactNode;
}

function RemoveButton<Entry>({ write, entry, body, onRemoved }: Removal<Entry> & { entry: Entry; onRemoved(): void }) {
  const label = useTranslation().t(write.label) as string;
  const { run, isBusy } = useWrite(write);
  async function remove() {
    if ((await confirm({ title: label, body, action: label })) && (await run(entry))) onRemoved();
  }
  return <Button kind="danger" icon="trash-2" label={label} isBusy={isBusy} onPress={remove} />;
}

/** The screen that adds, edits or deletes a session, a fight or a promotion. */
export function EntryForm<Values extends object, Entry extends object>(props: EntryFormProps<Values, Entry>) {
  const { form, write, draftKey, entry, original, problems, removal, children } = props;
  const { t } = useTranslation();
  const { submit, isBusy } = useWrite(write, draftKey);
  const leave = useLeaveGuard(form.isDirty);

  async function save() {
    if (!form.check(problems)) return;
    const outcome = await submit(original ? editOf(original, entry) : entry);
    if (outcome.state === 'refused') form.refuse(outcome.failure);
    else leave();
  }

  return (
    <Screen
      title={t(write.label) as string}
      width="form"
      footer={<FormFooter failure={form.failure} isBusy={isBusy} onPress={save} />}
    >
      <Card>{children}</Card>
      {removal && <RemoveButton {...removal} entry={original ?? entry} onRemoved={() => leave()} />}
    </Screen>
  );
}

interface EntryPendingProps {
  title: string;
  query: { error?: unknown; isFetching: boolean; refetch(): unknown };
}

/** Stands in for a form whose entry has not been read, or is gone. */
export function EntryPending({ title, query }: EntryPendingProps) {
  return (
    <Screen title={title} width="form">
      {query.isFetching ? <LoadingRows /> : <ErrorState error={query.error ?? NOT_AVAILABLE} onRetry={query.refetch} />}
    </Screen>
  );
}
