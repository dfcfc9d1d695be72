import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Option } from '../../ui/option';
import type { ThemePreference } from '../../ui/themePreference';

import { useAtom } from 'jotai';
import Banknote from 'lucide-react-native/icons/banknote';
import SunMoon from 'lucide-react-native/icons/sun-moon';

import { ListRow } from '../../ui/ListRow';
import { CURRENCY_OPTIONS, toOptions } from '../../ui/option';
import { usePrompts } from '../../ui/prompts';
import { themePreferenceAtom } from '../../ui/themePreference';
import { useCurrency } from '../auth/session';
import { useSavePreferences } from './useSavePreferences';

const THEME_OPTIONS = toOptions<ThemePreference>({ system: 'Same as phone', dark: 'Dark', light: 'Light' });

interface ChoiceRowProps<Value> {
  title: string;
  icon: LucideIcon;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => Promise<void>;
}

function ChoiceRow<Value>({ title, icon, options, value, onChange }: ChoiceRowProps<Value>): ReactNode {
  const { chooseOption } = usePrompts();
  async function chooseValue(): Promise<void> {
    const option = await chooseOption(title, options, value);
    if (option && option.value !== value) await onChange(option.value);
  }
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return <ListRow icon={icon} title={title} subtitle={selectedLabel} onPress={chooseValue} />;
}

export function PreferenceRows(): ReactNode {
  const selectedCurrency = useCurrency();
  const savePreferences = useSavePreferences();
  const [theme, setTheme] = useAtom(themePreferenceAtom);
  return (
    <>
      <ChoiceRow
        title="Currency"
        icon={Banknote}
        options={CURRENCY_OPTIONS}
        value={selectedCurrency}
        onChange={(currency) => savePreferences({ currency })}
      />
      <ChoiceRow title="Theme" icon={SunMoon} options={THEME_OPTIONS} value={theme} onChange={setTheme} />
    </>
  );
}
