import { operatorSignInSchema } from '@ama/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Brand } from '../components/Brand';
import { ModePills } from '../components/ModePills';
import { Button } from '../components/ui/Button';
import { Field } from '../components/ui/Field';
import { useForm } from '../hooks/useForm';
import { explain } from '../lib/format';
import { t } from '../lib/i18n';
import { switchOperator } from '../lib/query';
import { fetchMode, signIn } from '../services/session.service';

export function SignIn(): ReactNode {
  const mode = useQuery({ queryKey: ['mode'], queryFn: fetchMode });
  const enter = useMutation({ mutationFn: signIn, onSuccess: switchOperator });
  const form = useForm(
    ({ data }) => operatorSignInSchema.safeParse(Object.fromEntries(data)),
    (attempt) => enter.mutate(attempt),
  );

  return (
    <main className="mx-auto flex min-h-screen max-w-md flex-col justify-center gap-4 p-4">
      <ModePills />
      <form
        noValidate
        onSubmit={form.onSubmit}
        className="grid gap-4 rounded-2xl border border-hairline bg-card p-8"
      >
        <Brand />
        <h1 className="text-2xl font-bold">{t('signIn.title')}</h1>
        <Field
          name="email"
          type="email"
          autoComplete="username"
          label={t('signIn.email')}
          error={form.isWrong('email') && t('signIn.emailNeeded')}
        />
        <Field
          name="password"
          type="password"
          autoComplete="current-password"
          label={t('signIn.password')}
          error={form.isWrong('password') && t('signIn.passwordNeeded')}
        />
        <Field
          name="code"
          inputMode="numeric"
          maxLength={20}
          autoComplete="one-time-code"
          label={t('signIn.code')}
        />
        {enter.error && (
          <p role="alert" className="text-error">
            {explain(enter.error)}
          </p>
        )}
        <Button type="submit" disabled={enter.isPending}>
          {t('signIn.title')}
        </Button>
      </form>
      {mode.data?.demoSignIns.map(({ role, ...demo }) => (
        <Button key={role} tone="plain" onClick={() => enter.mutate(demo)}>
          {t(`signIn.demo.${role}`)}
        </Button>
      ))}
    </main>
  );
}
