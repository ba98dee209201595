import type { ProfileFields } from '../../api/changeRequests';
import { formatDate } from '../../lib/formatting';
import type { Language } from '../../lib/language';

type Values = { [Name in keyof ProfileFields]?: string | null };

/** The rows of My data. Each has lines of field names. */
export const FIELD_GROUPS = [
  { name: 'name', lines: [['firstName', 'lastName']] },
  { name: 'birthDate', lines: [['birthDate']] },
  { name: 'address', lines: [['street'], ['postalCode', 'city'], ['country']] },
  { name: 'phone', lines: [['phone']] },
  { name: 'email', lines: [['email']] },
] as const;

type FieldGroup = (typeof FIELD_GROUPS)[number];

export function hasGroupField(group: FieldGroup, values: Values): boolean {
  return group.lines.flat().some(name => name in values);
}

export function formatGroup(group: FieldGroup, values: Values, language: Language): string {
  if (group.name === 'birthDate' && values.birthDate) {
    return formatDate(values.birthDate, 'full', language);
  }
  const lines = group.lines.map(names =>
    names
      .map(name => values[name])
      .join(' ')
      .trim(),
  );
  return lines.filter(Boolean).join(', ') || '–';
}
