import {
  keepPreviousData,
  queryOptions,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useId } from 'react';
import { buildGroupExportContent, getExportContent } from '../../services/export/exportContent';
import { summarizeExport, type ExportSummary } from '../../services/export/summarizeExport';
import type { ExportContent, ExportOptions } from '../../types/export';
import type { RouteDetail, SegmentDraft } from '../../types/route';

interface ExportContentState {
  /** Undefined until the points have been counted. */
  summary: ExportSummary | undefined;
  loadContent: () => Promise<ExportContent>;
}

/** Prepares the whole route, or only `group`, for export. */
export function useExportContent(
  detail: RouteDetail,
  group: SegmentDraft[] | undefined,
  name: string,
  options: ExportOptions,
): ExportContentState {
  const queryClient = useQueryClient();
  const callerId = useId();
  const contentQuery = queryOptions({
    queryKey: ['exportContent', callerId, detail.route.editVersion],
    queryFn: () =>
      group ? buildGroupExportContent(detail, group, name) : getExportContent(detail),
  });
  const { data: content } = useQuery(contentQuery);
  const { data: summary } = useQuery({
    queryKey: [...contentQuery.queryKey, options],
    queryFn: content ? () => summarizeExport(content, options) : skipToken,
    placeholderData: keepPreviousData,
  });
  return { summary, loadContent: () => queryClient.ensureQueryData(contentQuery) };
}
