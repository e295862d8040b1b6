import {useEffect, useState} from 'react';
import {useMemberSession} from '../../../context/MemberSessionContext';
import {useServices} from '../../../context/ServicesContext';
import {hasErrorCode} from '../../../services/api/ApiError';
import type {DataExport} from '../../../types/api';
import {getErrorMessage} from '../../../utils/errorMessages';

const POLL_INTERVAL_MS = 1_500;

export type ExportStatus = DataExport['status'] | 'idle';

interface ExportState {
  status: ExportStatus;
  /** Undefined until the server has created the export. */
  id?: string;
  errorMessage?: string;
}

interface DataExportControls extends ExportState {
  isOpening: boolean;
  createExport(): void;
  openExport(exportId: string): Promise<void>;
}

function createFailedState(error: unknown): ExportState {
  return {
    status: 'failed',
    errorMessage: hasErrorCode(error, 'not_found')
      ? 'We keep each copy for a day, and this one has expired.'
      : getErrorMessage(error),
  };
}

/** Creates an export, polls it until it is built, and opens its download URL. */
export function useDataExport(): DataExportControls {
  const {links} = useServices();
  const {api, syncEngine} = useMemberSession();
  const [state, setState] = useState<ExportState>({status: 'idle'});
  const [isOpening, setIsOpening] = useState(false);

  // Each response replaces `state`, which schedules the next poll.
  useEffect(() => {
    const {id, status} = state;
    if (status !== 'pending' || id === undefined) {
      return undefined;
    }
    const timer = setTimeout(
      () => api.account.getExport(id).catch(createFailedState).then(setState),
      POLL_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [api, state]);

  function createExport() {
    setState({status: 'pending'});
    // Syncing first puts this device's pending mutations into the export.
    syncEngine
      .syncNow()
      .then(() => api.account.createExport())
      .catch(createFailedState)
      .then(setState);
  }

  /** A `downloadUrl` expires within minutes, so each call requests a new one. */
  async function openExport(exportId: string) {
    setIsOpening(true);
    try {
      const dataExport = await api.account.getExport(exportId);
      setState(dataExport);
      if (dataExport.downloadUrl) {
        await links.openUrl(dataExport.downloadUrl);
      }
    } catch (error) {
      setState(
        hasErrorCode(error, 'not_found')
          ? createFailedState(error)
          : {...state, errorMessage: getErrorMessage(error)},
      );
    }
    setIsOpening(false);
  }

  return {...state, isOpening, createExport, openExport};
}
