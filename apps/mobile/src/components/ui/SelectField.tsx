import { createContext, useContext, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DropDownPicker, { type RenderListItemPropsInterface } from 'react-native-dropdown-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { Button } from './Button';
import { Choice, type Option } from './Choice';
import { useIsCovered } from './Cover';
import { acceptTap } from './doubleTap';
import { Field, fieldBorder, type FieldProps } from './Field';
import { Icon } from './Icon';
import { useSheetTurn } from './SheetQueue';

export interface SelectFieldProps<Value extends string> extends FieldProps {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface ListActions {
  choose: (value: string) => void;
  close: () => void;
}

/** Passes actions to the picker's rows. Row components made in each render would lose a tap under way. */
const ListContext = createContext<ListActions | null>(null);

/** For screens. Its list is a modal, which would wait for ever behind a sheet that held it. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const [isOpen, setOpen] = useState(false);
  const hasTurn = useSheetTurn(isOpen);
  const { colors, radius, size, space, type } = theme;
  const chosen = options.find((option) => option.value === value);

  // The list is a modal of the library's, which would show in the app switcher.
  const isCovered = useIsCovered();
  if (isOpen && isCovered) setOpen(false);

  const close = (): void => setOpen(false);
  const choose = (picked: string): void => {
    close();
    onChange(options.find((option) => option.value === picked)?.value ?? value);
  };

  return (
    <Field {...field}>
      <ListContext value={{ choose, close }}>
        <DropDownPicker<string>
          // The default list would sit inside the screen's own scrolling, and behind its siblings.
          listMode="MODAL"
          dropDownDirection="BOTTOM"
          items={options}
          value={value}
          // Each row reports its own press.
          setValue={() => undefined}
          open={isOpen && hasTurn}
          setOpen={setOpen}
          placeholder={t('common.choose')}
          modalTitle={field.label}
          modalProps={{
            'aria-label': field.label,
            statusBarTranslucent: true,
            supportedOrientations: ['portrait', 'landscape'],
          }}
          props={{
            accessibilityRole: 'button',
            'aria-label': `${field.label}, ${chosen?.label ?? t('common.choose')}`,
            onPress: (event) => acceptTap(event) && setOpen(true),
          }}
          renderListItem={ListRow}
          ArrowDownIconComponent={Arrow}
          ArrowUpIconComponent={Arrow}
          CloseIconComponent={CloseButton}
          style={{
            minHeight: size.control,
            paddingHorizontal: space.sm,
            paddingVertical: space.xs,
            borderRadius: radius.control,
            backgroundColor: colors.field,
            ...fieldBorder(theme, { $isActive: isOpen, $hasError: field.error !== undefined }),
          }}
          textStyle={{ fontSize: type.body.size, color: chosen ? colors.text : colors.secondary }}
          modalTitleStyle={{ fontWeight: '600' }}
          flatListProps={{ contentContainerStyle: { paddingBottom: space.lg } }}
          modalContentContainerStyle={{
            flex: 1,
            backgroundColor: colors.page,
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          }}
          searchContainerStyle={{ paddingLeft: space.lg, borderBottomColor: colors.divider }}
        />
      </ListContext>
    </Field>
  );
}

function ListRow({ label, value, isSelected }: RenderListItemPropsInterface<string>): ReactElement {
  const { space } = useTheme();
  const list = useContext(ListContext);
  return (
    <View style={{ paddingHorizontal: space.lg, paddingTop: space.sm }}>
      <Choice
        role="radio"
        label={label}
        isChosen={isSelected}
        onPress={() => list?.choose(value)}
      />
    </View>
  );
}

function CloseButton(): ReactElement {
  const { t } = useTranslation();
  const list = useContext(ListContext);
  return <Button small variant="plain" label={t('common.close')} onPress={() => list?.close()} />;
}

function Arrow(): ReactElement {
  return <Icon name="chevron-down" size={18} />;
}
