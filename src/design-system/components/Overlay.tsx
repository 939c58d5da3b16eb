import { createContext, type ReactElement, use, useLayoutEffect, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { OverlayLayer, type OverlayLayerProps } from './OverlayLayer';

interface OverlayProps extends OverlayLayerProps {
  label: string;
}

type SetTopLayer = (props: OverlayProps | null) => void;

const TopLayerContext = createContext<SetTopLayer | null>(null);

/**
 * The modal behind `Dialog` and `Sheet`, visible while it is mounted. iOS fails to present or
 * dismiss a native modal during another's transition. So the native modal is not animated, and an
 * overlay rendered inside another is drawn as a second layer of the same native modal. To open a
 * second overlay, render it inside the first or change the first's content; never as a sibling.
 */
export function Overlay(props: OverlayProps): ReactElement {
  const setTopLayer = use(TopLayerContext);
  if (setTopLayer) return <NestedOverlay overlayProps={props} setTopLayer={setTopLayer} />;
  return <ModalOverlay {...props} />;
}

function ModalOverlay(baseLayer: OverlayProps): ReactElement {
  const [topLayer, setTopLayer] = useState<OverlayProps | null>(null);
  const { label, onClose } = topLayer ?? baseLayer;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <View aria-hidden={topLayer !== null} style={StyleSheet.absoluteFill}>
        <TopLayerContext value={setTopLayer}>
          <OverlayLayer {...baseLayer} />
        </TopLayerContext>
      </View>
      {topLayer && <OverlayLayer {...topLayer} />}
    </Modal>
  );
}

interface NestedOverlayProps {
  overlayProps: OverlayProps;
  setTopLayer: SetTopLayer;
}

function NestedOverlay({ overlayProps, setTopLayer }: NestedOverlayProps): null {
  useLayoutEffect(() => {
    setTopLayer(overlayProps);
    return () => setTopLayer(null);
  }, [overlayProps, setTopLayer]);
  return null;
}
