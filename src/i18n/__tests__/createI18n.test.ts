import { createI18n } from '../createI18n';
import { en } from '../locales/en';
import { es } from '../locales/es';
import { pt } from '../locales/pt';

/** Replaces each text with the sorted names of its placeholders. */
function listPlaceholders(node: unknown): unknown {
  return typeof node === 'string'
    ? (node.match(/{{\w+/g) ?? []).sort()
    : Object.fromEntries(
        Object.entries(node as object).map(([key, child]) => [key, listPlaceholders(child)]),
      );
}

it('selects the first supported language', () => {
  expect(createI18n(['de-AT', 'pt-BR', 'en-GB']).t('common.save')).toBe('Salvar');
});

it('falls back to English', () => {
  expect(createI18n(['de-AT']).t('common.save')).toBe('Save');
});

it.each(['<b>&"', '{{name}}', '$t(common.save)', "$& $'"])(
  'interpolates the name %s as plain text',
  name => {
    expect(createI18n(['en']).t('waypoint.deleteMessage', { name })).toContain(`“${name}”`);
  },
);

it.each([
  ['Spanish', es],
  ['Portuguese', pt],
])('has the placeholders of English in %s', (_, translation) => {
  expect(listPlaceholders(translation)).toEqual(listPlaceholders(en));
});
