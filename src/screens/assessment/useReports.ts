import {useMemo} from 'react';
import {useMemberData} from '../../context/MemberDataContext';
import {buildReports, type Report} from '../../domain/reports';

/** Returns the member's reports, newest first. */
export function useReports(): Report[] {
  const {assessments, content} = useMemberData();
  return useMemo(
    () => buildReports(assessments.values(), content.stages),
    [assessments, content.stages],
  );
}

/** Returns undefined if a full snapshot has removed the assessment. */
export function useReport(assessmentId: string): Report | undefined {
  return useReports().find(report => report.assessmentId === assessmentId);
}
