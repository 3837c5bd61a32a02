import { useRef, useState } from 'react';
import { useServices } from '~/hooks/useServices';
import { GpxError, type GpxProblem } from '../model/gpxProblem';
import type { ImportPlan, ImportReport } from '../model/importPlan';
import { marksTable } from '../store/marksTable';
import { planImport } from '../util/gpx/planImport';
import { readGpx } from '../util/gpx/readGpx';

type GpxImportState =
  | { step: 'idle' }
  | { step: 'reading'; fileName: string; fraction: number }
  | { step: 'preview'; fileName: string; plan: ImportPlan }
  | { step: 'rejected'; problem: GpxProblem }
  | { step: 'done'; report: ImportReport };

export interface GpxImport {
  state: GpxImportState;
  /** Opens the document picker. */
  start: () => void;
  finish: (report: ImportReport) => void;
  close: () => void;
}

/** The steps of an import, which `GpxImportSheet` shows. */
export function useGpxImport(): GpxImport {
  const { files } = useServices();
  const [state, setState] = useState<GpxImportState>({ step: 'idle' });
  const readController = useRef<AbortController>(null);

  async function pickAndRead(publishState: (state: GpxImportState) => void) {
    try {
      const file = await files.pickFile();
      if (!file) return;
      const fileName = file.name;
      const showProgress = (fraction: number) =>
        publishState({ step: 'reading', fileName, fraction });
      showProgress(0);
      const contents = await readGpx(file, showProgress);
      const plan = planImport(contents, marksTable.useStore.getState().rows);
      if (plan.waypoints.length > 0) publishState({ step: 'preview', fileName, plan });
      else publishState({ step: 'done', report: { addedCount: 0, skipCounts: plan.skipCounts } });
    } catch (error) {
      const problem = error instanceof GpxError ? error.problem : 'unreadable';
      publishState({ step: 'rejected', problem });
    }
  }

  return {
    state,
    start() {
      const controller = new AbortController();
      readController.current = controller;
      void pickAndRead(nextState => {
        if (!controller.signal.aborted) setState(nextState);
      });
    },
    finish: report => setState({ step: 'done', report }),
    close() {
      readController.current?.abort();
      setState({ step: 'idle' });
    },
  };
}
