import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel, panelStyles } from '../../../components/basics/Panel';

interface SteadyPanelProps extends PropsWithChildren {
  /** It keeps the height that it had. If the footer needs more room, the content is cut short. */
  frozen: boolean;
  /** Drawn over its edge, without taking room. */
  label: ReactNode;
  footer: ReactNode;
}

export function SteadyPanel({
  frozen,
  label,
  footer,
  children,
}: SteadyPanelProps) {
  const [height, setHeight] = useState<number>();
  return (
    <Panel
      role="article"
      style={[styles.panel, frozen && { height }]}
      onLayout={({ nativeEvent }) => {
        if (!frozen) setHeight(nativeEvent.layout.height);
      }}
    >
      {label}
      <View style={[styles.content, frozen && styles.yielding]}>
        {children}
      </View>
      {footer}
    </Panel>
  );
}

const { gap } = StyleSheet.flatten(panelStyles.panel);

const styles = StyleSheet.create({
  panel: { gap: 0 },
  content: { gap, paddingBottom: gap },
  yielding: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
});
