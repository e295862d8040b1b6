import {groupWinsByMonth} from '../../src/domain/wins';
import type {Win} from '../../src/types/api';
import {createWin} from '../support/factories';

function listSortedTexts(wins: Win[]) {
  return [...groupWinsByMonth(wins).values()].flat().map(({text}) => text);
}

test('orders months newest first, and separates years', () => {
  const wins = ['2026-01-31', '2027-01-02', '2026-12-31', '2027-01-01'].map(
    date => createWin({date}),
  );

  expect([...groupWinsByMonth(wins).keys()]).toEqual([
    '2027-01-01',
    '2026-12-01',
    '2026-01-01',
  ]);
});

test('orders a backdated win by its date', () => {
  const wins = [
    createWin({
      text: 'Backdated',
      date: '2027-01-02',
      createdAt: '2027-01-14T08:00:00Z',
    }),
    createWin({
      text: 'Recent',
      date: '2027-01-10',
      createdAt: '2027-01-10T08:00:00Z',
    }),
  ];

  expect(listSortedTexts(wins)).toEqual(['Recent', 'Backdated']);
});

test('orders wins of one date by the instant of creation', () => {
  const wins = [
    createWin({text: 'Earlier', createdAt: '2027-01-13T10:00:00+05:00'}),
    createWin({text: 'Later', createdAt: '2027-01-13T08:00:00Z'}),
  ];

  expect(listSortedTexts(wins)).toEqual(['Later', 'Earlier']);
});

test('puts a section above the lesson that finished it', () => {
  const wins = [
    createWin({type: 'lesson', refId: 'welcome', text: 'Lesson'}),
    createWin({type: 'section', refId: 'start', text: 'Section'}),
  ];

  expect(listSortedTexts(wins)).toEqual(['Section', 'Lesson']);
});
