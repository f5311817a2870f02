import { COUNTRY_CODES, countrySchema, memberSearchSchema, type User } from '@ama/contract';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Decision } from '../components/Decision';
import { Button } from '../components/ui/Button';
import { Facts } from '../components/ui/Facts';
import { CONTROL, Field } from '../components/ui/Field';
import { Loaded } from '../components/ui/Loaded';
import { Panel } from '../components/ui/Panel';
import { useForm } from '../hooks/useForm';
import { countryName, moment } from '../lib/format';
import { t } from '../lib/i18n';
import { changeCountry, findMember } from '../services/compliance.service';

const MemberPanel = (member: User): ReactNode => (
  <Panel title={member.name ?? member.phone} detail={moment(member.createdAt)}>
    <Facts
      rows={[
        [t('fact.phone'), member.phone],
        [t('fact.country'), countryName(member.country)],
        [t('members.identity'), t(`members.${member.kycStatus}`)],
      ]}
    />
    <Decision
      choices={[
        {
          label: t('members.changeCountry'),
          decide: (reason, text) =>
            changeCountry(member.id, countrySchema.parse(text('country')), reason),
        },
      ]}
    >
      <label className="grid gap-1 font-medium">
        {t('members.newCountry')}
        <select
          key={member.country}
          name="country"
          defaultValue={member.country}
          className={CONTROL}
        >
          {COUNTRY_CODES.map((country) => (
            <option key={country} value={country}>
              {countryName(country)}
            </option>
          ))}
        </select>
      </label>
    </Decision>
  </Panel>
);

export function Members(): ReactNode {
  const [sought, setSought] = useState('');
  const found = useQuery({
    queryKey: ['member', sought],
    queryFn: () => findMember(sought),
    enabled: sought !== '',
  });
  const form = useForm(
    ({ text }) => memberSearchSchema.safeParse({ member: text('member') }),
    ({ member }) => setSought(member),
  );
  return (
    <>
      <form role="search" onSubmit={form.onSubmit} className="flex items-end gap-3">
        <Field name="member" required maxLength={40} label={t('members.query')} />
        <Button type="submit">{t('members.find')}</Button>
      </form>
      {sought && <Loaded query={found}>{(member) => <MemberPanel {...member} />}</Loaded>}
    </>
  );
}
