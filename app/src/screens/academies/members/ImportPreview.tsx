import { ACADEMY_LIMITS } from '@jiu-jitsu/domain/academy';
import { IMPORT_FIELDS, type ImportField } from '@jiu-jitsu/domain/members';
import { CURRENCIES } from '@jiu-jitsu/domain/money';
import type { ImportProblem, ImportResult } from '@jiu-jitsu/domain/schemas/members';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SelectField } from '@/components/form/SelectField';
import { ToggleField } from '@/components/form/ToggleField';
import { Row, Stack } from '@/components/Layout';
import { ListRow, ListSection } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { radii, space, tones } from '@/constants/theme';
import { describeProblem } from '@/i18n/describe';
import { useFormat } from '@/i18n/format';

import { MemberRow } from './MemberRow';
import type { RosterImport } from './useRosterImport';

const MOST_PROBLEMS_SHOWN = 50;
const DUE_DAYS = Array.from({ length: ACADEMY_LIMITS.dueDay.max }, (_, index) => index + 1);

/** How many rows go in, and which do not and why. */
export function ImportOutcome({ result }: { result: ImportResult }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { problems } = result;
  const figures = [
    ['added', result.added, 'success'],
    ['updated', result.updated, 'info'],
    ['unchanged', result.unchanged, 'brand'],
  ] as const;
  const where = ({ row, field, value }: ImportProblem) =>
    [t('members.import.row', { row }), field && t(`members.fields.${field}`), value].filter(Boolean).join(' · ');
  return (
    <>
      <Row gap="xs" aria-live="polite" style={styles.stretched}>
        {figures.map(([name, count, tone]) => (
          <Stack
            key={name}
            gap="xxs"
            grows
            testID={`import-${name}`}
            style={[styles.figure, { backgroundColor: tones[tone].tint }]}
          >
            <Text variant="title" tone={tone}>
              {format.number(count)}
            </Text>
            <Text variant="caption" tone={tone}>
              {t(`members.import.${name}`)}
            </Text>
          </Stack>
        ))}
      </Row>
      {problems.length > 0 && (
        <ListSection title={t('members.import.leftOut', { value: format.number(problems.length) })}>
          {problems.slice(0, MOST_PROBLEMS_SHOWN).map((problem) => (
            <ListRow
              key={problem.row}
              icon="alert-circle"
              tone="warning"
              title={where(problem)}
              detail={describeProblem(problem)}
            />
          ))}
        </ListSection>
      )}
    </>
  );
}

function Columns({ result: { columns }, job }: { result: ImportResult; job: RosterImport }) {
  const { t } = useTranslation();
  // The choice shows at once, before the next preview has arrived.
  const chosen = job.options.columns?.split(',') ?? columns.map(({ field }) => field ?? '');
  const options = [
    { value: '', label: t('members.import.unused') },
    ...IMPORT_FIELDS.map((field: ImportField) => ({ value: field, label: t(`members.fields.${field}`) })),
  ];
  function choose(column: number, field: string): void {
    const fields = columns.map((_, at) => (at === column ? field : chosen[at] === field ? '' : (chosen[at] ?? '')));
    void job.choose({ columns: fields.join(',') });
  }
  return (
    <Row wraps style={styles.fields}>
      {columns.map(({ heading, example }, at) => (
        <Stack key={at} style={styles.field}>
          <SelectField
            label={heading || t('members.import.column', { number: at + 1 })}
            hint={example}
            options={options}
            value={chosen[at] ?? ''}
            onChange={(field) => choose(at, field)}
          />
        </Stack>
      ))}
    </Row>
  );
}

/** What an import would do, with the choices that change it. */
export function ImportPreview({ result, job }: { result: ImportResult; job: RosterImport }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { feeDefaults, firstRows } = result;
  return (
    <>
      <ImportOutcome result={result} />
      <Text variant="heading" role="heading" aria-level={2}>
        {t('members.import.columns')}
      </Text>
      <Columns result={result} job={job} />
      <ToggleField
        label={t('members.import.hasHeadings')}
        value={job.options.hasHeadings ?? true}
        onChange={(hasHeadings) =>
          job.choose({ hasHeadings, columns: result.columns.map(({ field }) => field).join(',') })
        }
      />
      {feeDefaults && (
        <>
          <Text variant="caption">{t('members.import.feeDefaults')}</Text>
          <Row style={styles.fields}>
            <Stack grows>
              <SelectField
                label={t('members.fields.currency')}
                options={CURRENCIES.map((code) => ({ value: code, label: code }))}
                value={job.options.currency ?? feeDefaults.currency}
                onChange={(currency) => job.choose({ currency })}
              />
            </Stack>
            <Stack grows>
              <SelectField
                label={t('members.fields.dueDay')}
                options={DUE_DAYS.map((day) => ({ value: day, label: format.number(day) }))}
                value={job.options.dueDay ?? feeDefaults.dueDay}
                onChange={(dueDay) => job.choose({ dueDay })}
              />
            </Stack>
          </Row>
        </>
      )}
      {firstRows.length > 0 && (
        <ListSection title={t('members.import.firstRows')}>
          {firstRows.map((member) => (
            <MemberRow key={member.id} member={member} aside={member.birthDate && format.date(member.birthDate)} />
          ))}
        </ListSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stretched: { alignItems: 'stretch' },
  figure: { padding: space.sm, borderRadius: radii.md },
  fields: { alignItems: 'flex-start' },
  field: { flexBasis: '45%', flexGrow: 1, minWidth: 0 },
});
