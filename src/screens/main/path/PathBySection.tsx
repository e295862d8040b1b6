import {useMemberData} from '../../../context/MemberDataContext';
import {getFocusArea} from '../../../domain/assessments';
import {groupPathBySection} from '../../../domain/pathGroups';
import type {NextLessonProps} from './TimelineCard';
import {SectionCard} from './SectionCard';

export function PathBySection(nextLessonProps: NextLessonProps) {
  const {path, content, sectionProgress, latestAssessment} = useMemberData();
  const sections = groupPathBySection(path, {
    sections: content.sections,
    sectionProgress,
    focusArea: getFocusArea(latestAssessment),
  });
  return sections.map(section => (
    <SectionCard key={section.id} section={section} {...nextLessonProps} />
  ));
}
