import { CASE_FACTS, CASE_OUTCOMES, type Case, type CaseOutcome } from '@ama/contract';
import { useState, type ReactNode } from 'react';
import { wordFact } from '../lib/case-facts';
import { countryName, moment } from '../lib/format';
import { t } from '../lib/i18n';
import { casePhotoUrl, decideCase } from '../services/compliance.service';
import { Decision, type Choice } from './Decision';
import { Facts } from './ui/Facts';
import { Field } from './ui/Field';
import { Panel } from './ui/Panel';
import { Pill } from './ui/Pill';

const isAdverse = (outcome: string): boolean =>
  ['reject', 'refuse', 'return', 'refund'].includes(outcome);

function factRows({ kind, facts, flags, member, decision }: Case): [string, string][] {
  const rows: [string, string | null | undefined][] = [
    ...CASE_FACTS.map((name): [string, string | undefined] => [
      t(`fact.${name}`),
      wordFact(name, facts[name]),
    ]),
    [t('fact.flags'), flags.map((rule) => t(`rule.${rule}`)).join('\n')],
    [t('fact.phone'), kind === 'closedAccount' ? null : member?.phone],
    [t('fact.country'), member && countryName(member.country)],
    [
      t('fact.decidedBy'),
      decision?.operator && `${decision.operator}\n${moment(decision.decidedAt)}`,
    ],
    [t('common.reason'), decision?.reason],
  ];
  return rows.filter((row): row is [string, string] => Boolean(row[1]));
}

function Photos({ id, photos }: Case): ReactNode {
  const [isEnlarged, setEnlarged] = useState(false);
  return (
    <div className={`grid gap-3 lg:w-3/5 ${isEnlarged ? '' : 'grid-cols-2'}`}>
      {photos.map((photo) => (
        <button
          key={photo}
          type="button"
          aria-pressed={isEnlarged}
          onClick={() => setEnlarged(!isEnlarged)}
          className="cursor-zoom-in aria-pressed:cursor-zoom-out"
        >
          <img
            src={casePhotoUrl(id, photo)}
            alt=""
            loading="lazy"
            className={`w-full rounded-xl bg-page object-contain ${isEnlarged ? '' : 'h-44'}`}
          />
          <span className="text-xs text-link">{t(`photo.${photo}`)}</span>
        </button>
      ))}
    </div>
  );
}

function Status({ decision }: Case): ReactNode {
  if (!decision) return <Pill tone="waiting">{t('queue.waiting')}</Pill>;
  const { outcome } = decision;
  return <Pill tone={isAdverse(outcome) ? 'bad' : 'good'}>{t(`decided.${outcome}`)}</Pill>;
}

export function CasePanel({ item }: { item: Case }): ReactNode {
  const outcomes: readonly CaseOutcome[] = CASE_OUTCOMES[item.kind];
  const choose = (outcome: CaseOutcome): Choice => ({
    label: t(`outcome.${outcome}`),
    isAdverse: isAdverse(outcome),
    decide: (reason, text) => decideCase(item.id, { outcome, reason, member: text('member') }),
  });
  return (
    <Panel
      title={item.facts.legalName ?? item.member?.name ?? item.facts.payer ?? t('queue.unknown')}
      detail={moment(item.createdAt)}
      badge={<Status {...item} />}
    >
      <div className="flex flex-col gap-4 lg:flex-row">
        {item.photos.length > 0 && <Photos {...item} />}
        <Facts rows={factRows(item)} />
      </div>
      {!item.decision && (
        <Decision
          choices={outcomes.map(choose)}
          reasonLabel={outcomes.includes('reject') ? t('queue.reasonShown') : undefined}
        >
          {outcomes.includes('credit') && <Field name="member" label={t('members.query')} />}
        </Decision>
      )}
    </Panel>
  );
}
