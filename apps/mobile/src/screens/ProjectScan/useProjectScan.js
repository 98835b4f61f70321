import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { announceMessage } from '../../components/ui/LiveRegion/announcements';
import { useCodeLookup } from '../../hooks/useCodeLookup';
import { usePartAddition } from '../../hooks/usePartsList';
import { useProjectActions } from '../../hooks/useProjectActions';
import { useScanActions } from '../../hooks/useScans';
import { useDevice } from '../../providers/DeviceProvider';
import { listProductChoices } from '../../utils/listProductChoices';
import { formatProductName } from '../../utils/productNames';
import { createUnit, findProjectWithSerial } from '../../utils/projects';
import { serialSchema } from '../../validation/fields';

// On a weak signal the row appears after this, and the queue checks its serial later.
const LOOKUP_OPTIONS = { timeout: 3000 };

/** A serial that the server could not check is taken on trust. One that it does not know is not. */
function getUncheckedSerial({ outcome, isOfflineResult, code, gtin, serial }) {
  if (outcome === 'unreachable') {
    const isPlainSerial = !gtin && !serialSchema.validate(code).error;
    return serial ?? (isPlainSerial ? code : null);
  }
  return isOfflineResult ? serial : null;
}

/**
 * Adds a record to `project` for each scan. `warningKey` is the text about the latest scan that
 * added nothing or lost its serial, and `ambiguousScan` awaits the user's choice.
 */
export function useProjectScan(project, installDate) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const lookUpCode = useCodeLookup(LOOKUP_OPTIONS);
  const { recordScan, sendScan, sendChoice, discardScan } = useScanActions();
  const { addRecord, deleteRecord } = useProjectActions();
  const { addPart, confirmation: partConfirmation } = usePartAddition();
  const [recordIds, setRecordIds] = useState([]);
  const [lookupCount, setLookupCount] = useState(0);
  const [warningKey, setWarningKey] = useState(null);
  const [ambiguousScan, setAmbiguousScan] = useState(null);
  // The camera reports a label again once it has read the serial too. That replaces its record.
  const labelsById = useRef(new Map());
  // A lookup outlasts renders, and its result must be applied to the current project.
  const applyLatestResult = useRef(null);

  function showWarning(messageKey) {
    haptics.signalWarning();
    setWarningKey(messageKey);
  }

  function addUnit(result) {
    const unit = createUnit({ ...result, serial: getUncheckedSerial(result) });
    if (!unit.serial && !unit.product) {
      return showWarning('projectScan.notOnPhone');
    }
    const label = labelsById.current.get(result.id);
    if (label.recordId) {
      deleteRecord(project, { id: label.recordId });
    }
    if (findProjectWithSerial([project], { id: label.recordId, serial: unit.serial })) {
      return showWarning('projectScan.alreadyAdded');
    }

    const recordId = addRecord(project, unit, installDate);
    label.recordId = recordId;
    setRecordIds((ids) => [recordId, ...ids]);
    announceMessage(
      t('projectScan.added', {
        name: unit.product ? formatProductName(unit.product) : unit.serial,
      }),
    );
    if (result.serial && !unit.serial) {
      return showWarning('projectScan.unknownSerial');
    }
    return unit.safetyNotices.length > 0 ? haptics.signalWarning() : haptics.signalSuccess();
  }

  function applyResult(result) {
    if (result.sparePart) {
      discardScan(result.id);
      addPart(result.sparePart);
      return;
    }
    sendScan(result);
    if (result.outcome === 'unknown') {
      showWarning(result.hasInvalidCheckDigit ? 'scan.misread' : 'errors.PRODUCT_NOT_FOUND');
    } else if (listProductChoices(result).length > 0) {
      setAmbiguousScan(result);
    } else {
      addUnit(result);
    }
  }

  useEffect(() => {
    applyLatestResult.current = applyResult;
  });

  async function handleScan(scan) {
    const { id, at } = recordScan(scan);
    const request = { ...scan, id };
    labelsById.current.set(id, { ...labelsById.current.get(id), request });
    setWarningKey(null);
    setLookupCount((count) => count + 1);
    const result = { ...(await lookUpCode(request)), at };
    setLookupCount((count) => count - 1);
    if (labelsById.current.get(id).request === request) {
      applyLatestResult.current(result);
    }
    return result.outcome;
  }

  function chooseProduct(product) {
    setAmbiguousScan(null);
    sendChoice(ambiguousScan, product);
    addUnit({ ...ambiguousScan, product });
  }

  return {
    addedRecords: recordIds.flatMap((recordId) =>
      project.records.filter(({ id }) => id === recordId),
    ),
    isLookingUp: lookupCount > 0,
    warningKey,
    partConfirmation,
    ambiguousScan,
    handleScan,
    chooseProduct,
    closeChoice: () => setAmbiguousScan(null),
  };
}
