import { countCharacters } from '@care/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { noticeMovedControls } from '../../hooks/tap-guard/tap-guard';
import { colors, sizes } from '../../theme';
import type { Answer, Question } from '../../types/overlays';
import { ActionButton } from '../basics/ActionButton';
import { ButtonRow } from '../basics/ButtonRow';
import { LabelledField } from '../basics/LabelledField';
import { Panel } from '../basics/Panel';
import { AppText } from '../basics/AppText';
import { Scroller } from '../layout/Scroller';
import { Overlay } from './Overlay';

interface QuestionDialogProps {
  question: Question;
  answer(value: Answer): void;
}

export function QuestionDialog({ question, answer }: QuestionDialogProps) {
  const { t } = useTranslation();
  const { title, body, action, decline, harmless, field } = question;
  const [typed, setTyped] = useState(field?.initial ?? '');
  const excess = field ? countCharacters(typed) - field.maxCharacters : 0;
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Overlay transparent label={title} onClose={() => answer('dismissed')}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Scroller
          tabIndex={-1}
          style={{ marginTop: top, marginBottom: bottom }}
          contentContainerStyle={styles.centre}
        >
          <Panel style={styles.dialog} onLayout={noticeMovedControls}>
            <AppText face="heading" role="heading">
              {title}
            </AppText>
            {!!body && <AppText color={colors.secondary}>{body}</AppText>}
            {field && (
              <LabelledField
                label={field.label}
                value={typed}
                onChangeText={setTyped}
                multiline
                textAlignVertical="top"
                style={styles.field}
                problem={
                  excess > 0
                    ? t('composer.tooLong', { count: excess })
                    : undefined
                }
              />
            )}
            <ButtonRow>
              <ActionButton
                grow
                guarded
                look="soft"
                label={decline ?? t('common.cancel')}
                onPress={() => answer('declined')}
              />
              <ActionButton
                grow
                guarded
                look={harmless ? 'filled' : 'danger'}
                label={action}
                disabled={excess > 0}
                onPress={() => answer({ typed })}
              />
            </ButtonRow>
          </Panel>
        </Scroller>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    paddingTop: sizes.edge,
  },
  dialog: { width: '100%', maxWidth: 400, padding: sizes.edge + 4, gap: 14 },
  field: { height: 96 },
});
