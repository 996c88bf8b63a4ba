import { startCluster } from './postgresCluster';

export default async function setup(project) {
  const cluster = await startCluster();
  project.provide('clusterUrl', cluster.url);
  return () => cluster.remove();
}
