import { useTranslation } from 'react-i18next';
import { AppText } from '../basics/AppText';
import { ButtonRow } from '../basics/ButtonRow';
import { Chip, Chips } from '../basics/Chips';
import { Panel } from '../basics/Panel';
import type { Arrangement } from './useResidentSearch';

const ORDERS = ['byRoom', 'byNews'] as const;

interface ArrangeOptionsProps {
  open: boolean;
  units: string[];
  arrangement: Arrangement;
  onChange(change: Partial<Arrangement>): void;
}

/** The order and unit of a list of residents. Closed, it shows only what was chosen, and a tap undoes that. */
export function ArrangeOptions({
  open,
  units,
  arrangement: { order, unit },
  onChange,
}: ArrangeOptionsProps) {
  const { t } = useTranslation();

  if (!open)
    return order === 'byRoom' && unit === null ? null : (
      <ButtonRow>
        {unit !== null && (
          <Chip
            chosen
            icon="close"
            label={unit}
            onPress={() => onChange({ unit: null })}
          />
        )}
        {order !== 'byRoom' && (
          <Chip
            chosen
            icon="close"
            label={t(`residents.${order}`)}
            onPress={() => onChange({ order: 'byRoom' })}
          />
        )}
      </ButtonRow>
    );

  return (
    <Panel>
      <AppText face="group">{t('residents.order')}</AppText>
      <Chips
        options={ORDERS.map(value => ({
          value,
          label: t(`residents.${value}`),
        }))}
        chosen={order}
        onChoose={value => onChange({ order: value })}
      />
      {units.length > 0 && (
        <>
          <AppText face="group">{t('residents.unit')}</AppText>
          <Chips
            options={[null, ...units].map(value => ({
              value,
              label: value ?? t('residents.allUnits'),
            }))}
            chosen={unit}
            onChoose={value => onChange({ unit: value })}
          />
        </>
      )}
    </Panel>
  );
}
