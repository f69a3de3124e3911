import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Scanner } from './Scanner';

/** Fills part of a form from a code, in a sheet over it. */
export function ScanButton<Found>({
  label,
  onFound,
  ...scanner
}: ComponentProps<typeof Scanner<Found>> & { label: string }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  function accept(found: Found): void {
    setOpen(false);
    onFound(found);
  }
  return (
    <>
      <Button kind="secondary" icon={ScanLine} label={label} onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title={label} onClose={() => setOpen(false)}>
        {/* The camera must stop at the first code, while the sheet is still closing. */}
        {isOpen && <Scanner {...scanner} onFound={accept} />}
      </Sheet>
    </>
  );
}
