import { ACCESS_DIRECTIONS, normalizeCode, PASS_CODE_LENGTH } from '@gatefold/contract';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { IconButton } from '@components/buttons';
import { Column, LoadingIndicator, Notice, Row } from '@components/common';
import { Chip, TextBox } from '@components/inputs';
import { ScannerSheet } from '@components/modals/ScannerSheet';
import { useDisclosure, type Disclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { useRuntime } from '@services/RuntimeContext';
import { spacing } from '@theme/layout';
import { fontFamilies } from '@theme/typography';
import { showToast } from '@utils/showToast';
import { DIRECTION_ICONS } from './eventAppearance';
import { PassSearchSheet } from './PassSearchSheet';
import { useCodeCheck } from './useCodeCheck';
import { VerdictCard } from './VerdictCard';

/** The Entry/Exit switch, the code field with its scanner, and the verdict. */
export function CodeCheckPanel({ searchSheet }: { searchSheet: Disclosure }): ReactElement {
  const { t } = useLocalization();
  const { platform } = useRuntime().device.environment;
  const check = useCodeCheck();
  const scanner = useDisclosure();
  const inputRef = useRef<TextInput>(null);
  const wasTyped = useRef(false);

  function handleText(text: string): void {
    wasTyped.current = true;
    // A separator after a complete code would check it, and log its denial, a second time.
    if (
      text.length > check.text.length &&
      normalizeCode(check.text).length === PASS_CODE_LENGTH &&
      normalizeCode(text) === normalizeCode(check.text)
    )
      return;
    check.changeText(text);
  }

  function handleScan(text: string): void {
    wasTyped.current = false;
    const isPassCode = normalizeCode(text).length === PASS_CODE_LENGTH;
    check.changeText(isPassCode ? text : '');
    if (!isPassCode) showToast(t('gate.notAPass'), 'error');
  }

  // A guard who scans with the camera does not want the keyboard to open.
  function restoreFocus(): void {
    if (wasTyped.current) inputRef.current?.focus();
  }

  function clearCode(): void {
    check.changeText('');
    restoreFocus();
  }

  return (
    <>
      <Row role="radiogroup" aria-label={t('gate.direction')} gap={spacing.small}>
        {ACCESS_DIRECTIONS.map(direction => (
          <Column key={direction} fill>
            <Chip
              role="radio"
              option={{
                label: t(`gate.directions.${direction}`),
                icon: DIRECTION_ICONS[direction],
              }}
              isSelected={direction === check.direction}
              onPress={() => {
                check.changeDirection(direction);
                restoreFocus();
              }}
            />
          </Column>
        ))}
      </Row>
      <Row gap={spacing.small}>
        <Column fill>
          <TextBox
            ref={inputRef}
            label={t('gate.code')}
            placeholder={t('gate.codePlaceholder')}
            kind="code"
            maxFontSizeMultiplier={1.3}
            autoFocus={platform === 'browser'}
            // A keyboard-type scanner ends each code with Enter. Browsers lack `submitBehavior`.
            blurOnSubmit={false}
            value={check.text}
            onChange={handleText}
            style={[styles.input, check.text !== '' && styles.code]}
            trailing={
              check.text ? (
                <IconButton
                  icon="close"
                  label={t('common.clear')}
                  onPress={clearCode}
                  style={styles.clearButton}
                />
              ) : null
            }
          />
        </Column>
        <IconButton
          variant="navy"
          icon="qrcode-scan"
          label={t('gate.scan')}
          onPress={scanner.open}
        />
      </Row>
      {check.isChecking === true && <LoadingIndicator />}
      {check.errorMessage ? (
        <Notice
          tone="red"
          message={check.errorMessage}
          action={{ label: t('common.retry'), onPress: () => check.changeText(check.text) }}
        />
      ) : null}
      {check.verdict && (
        <VerdictCard
          verdict={check.verdict}
          onDecide={decision => check.recordDecision(decision).then(restoreFocus)}
          onClear={clearCode}
        />
      )}
      {searchSheet.isOpen && <PassSearchSheet onSelect={handleScan} onClose={searchSheet.close} />}
      {scanner.isOpen && (
        <ScannerSheet title={t('gate.scan')} onScan={handleScan} onClose={scanner.close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 50 },
  code: { fontFamily: fontFamilies.extraBold, fontSize: 20, letterSpacing: 3 },
  clearButton: { marginRight: -spacing.small },
});
