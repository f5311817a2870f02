import { COUNTRY_CODES, type Country } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipChoice } from '@/components/send/ChipChoice';

interface CountryChoiceProps {
  label: string;
  value: Country;
  onChange: (country: Country) => void;
}

export function CountryChoice(props: CountryChoiceProps): ReactElement {
  const { t } = useTranslation();
  const options = COUNTRY_CODES.map((value) => ({ value, label: t(`countries.${value}`) }));
  return <ChipChoice options={options} {...props} />;
}
