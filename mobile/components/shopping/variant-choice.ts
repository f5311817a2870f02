import { optionChoices, type OfferVariant } from '@ama/contract';

/** The chosen label of each option, by the option's name. */
export type Picked = Record<string, string>;

export const agrees = ({ options }: OfferVariant, picked: Picked): boolean =>
  options.every(({ name, label }) => (picked[name] ?? label) === label);

/** An option with a single value needs no tap. */
export const startingPicks = (variants: OfferVariant[]): Picked =>
  Object.fromEntries(
    optionChoices(variants).flatMap(({ name, labels: [label, ...others] }) =>
      label !== undefined && others.length === 0 ? [[name, label]] : [],
    ),
  );

/** Keeps the other picks only if the shop has that combination. */
export function pickOption(
  variants: OfferVariant[],
  picked: Picked,
  name: string,
  label: string,
): Picked {
  const next = { ...picked, [name]: label };
  const exists = variants.some((variant) => agrees(variant, next));
  return exists ? next : { ...startingPicks(variants), [name]: label };
}

export const pickedVariant = (variants: OfferVariant[], picked: Picked): OfferVariant | undefined =>
  variants.find(({ options }) => options.every(({ name, label }) => picked[name] === label));
