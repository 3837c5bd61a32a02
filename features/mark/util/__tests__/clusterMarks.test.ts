import { getEnclosingRegion } from '~/features/place';
import { createMarkLibrary } from '~/test/markLibrary';
import { createTestMark, PIER } from '~/test/marks';
import { createClusterIndex } from '../clusterMarks';

const MAP_WIDTH = 390;

function showMarks(marks) {
  const index = createClusterIndex(marks);
  return { index, ...index.queryRegion(getEnclosingRegion(marks), MAP_WIDTH) };
}

it('shows 10,000 marks as fewer than 50 pins', () => {
  const { singleMarks, clusters } = showMarks(createMarkLibrary(10_000));
  const clusteredCount = clusters.reduce((sum, cluster) => sum + cluster.markCount, 0);
  expect(singleMarks.length + clusteredCount).toBe(10_000);
  expect(singleMarks.length + clusters.length).toBeLessThan(50);
});

it('separates a cluster in its expansion region', () => {
  const { index, clusters } = showMarks([PIER, createTestMark('Steps', 51.5, -3.202)]);
  const region = index.getExpansionRegion(clusters[0], MAP_WIDTH);
  expect(index.queryRegion(region, MAP_WIDTH).singleMarks).toHaveLength(2);
});

it('has no expansion region for marks at one position', () => {
  const { index, clusters } = showMarks([PIER, createTestMark('Steps', PIER.lat, PIER.lon)]);
  expect(index.getExpansionRegion(clusters[0], MAP_WIDTH)).toBeNull();
});

it('lists a cluster’s marks after another zoom has been queried', () => {
  const marks = [PIER, createTestMark('Steps', 51.5, -3.202)];
  const { index, clusters } = showMarks(marks);
  index.queryRegion(index.getExpansionRegion(clusters[0], MAP_WIDTH), MAP_WIDTH);
  expect(index.listClusterMarks(clusters[0])).toEqual(marks);
});

it('shows marks on both sides of the date line', () => {
  const marks = [createTestMark('West', -17, 179), createTestMark('East', -17, -179)];
  expect(showMarks(marks).singleMarks).toEqual(marks);
});
