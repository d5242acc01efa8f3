import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import type { View } from 'react-native';
import { createCornerEditor, type CornerEditor, type CornerPoints } from 'scanic';
import { Button, Header } from '../../../components/common';
import { ButtonRow } from '../../../components/common/ButtonRow';
import { spacing } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { getCanvasCorners, type CapturedFrame } from './pageImage';
import { ScannerLayout } from './ScannerLayout';

/** The distance that an arrow key moves a corner, without and with Shift, in image pixels. */
const KEYBOARD_STEPS = [1, 25];

interface CropStepProps {
  frame: CapturedFrame;
  isSaving: boolean;
  errorMessage: string | null;
  onKeep(corners: CornerPoints): void;
  onRetake(): void;
}

/** The captured frame, with four corners that move by dragging or by the arrow keys. */
export function CropStep({
  frame,
  isSaving,
  errorMessage,
  onKeep,
  onRetake,
}: CropStepProps): ReactElement {
  const { colors } = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const editorRef = useRef<CornerEditor>(null);
  const keepButtonRef = useRef<View>(null);

  useEffect(() => {
    if (!containerRef.current) return;
    const editor = createCornerEditor({
      container: containerRef.current,
      image: frame.canvas,
      corners: frame.corners ?? getCanvasCorners(frame.canvas),
      toolbar: { enabled: false },
      nudges: { steps: KEYBOARD_STEPS },
      theme: { accent: colors.brand, mask: colors.scrim, handleSize: spacing.lg },
      magnifier: { crosshairColor: colors.brand, margin: spacing.lg },
    });
    editorRef.current = editor;
    keepButtonRef.current?.focus();
    return () => editor.destroy();
  }, [frame, colors]);

  function keepPage(): void {
    if (editorRef.current) onKeep(editorRef.current.getCorners());
  }

  return (
    <ScannerLayout
      header={
        <Header
          title="Check the corners"
          actions={
            <Button
              compact
              variant="text"
              label="Whole picture"
              onPress={() => editorRef.current?.setCorners(getCanvasCorners(frame.canvas))}
            />
          }
        />
      }
      hint={
        frame.corners
          ? 'Drag a corner if the outline misses the page.'
          : 'No edges found. Drag the corners onto the page.'
      }
      errorMessage={errorMessage}
      controls={
        <ButtonRow>
          <Button variant="secondary" label="Retake" disabled={isSaving} onPress={onRetake} />
          <Button ref={keepButtonRef} label="Keep page" loading={isSaving} onPress={keepPage} />
        </ButtonRow>
      }
    >
      <div ref={containerRef} style={EDITOR_STYLE} />
    </ScannerLayout>
  );
}

// The inset keeps the corner handles clear of the system's edge swipe.
const EDITOR_STYLE: CSSProperties = {
  position: 'absolute',
  insetBlock: 0,
  insetInline: spacing.ms,
};
