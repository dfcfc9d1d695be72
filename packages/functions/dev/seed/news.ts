import { refreshNews } from '../../src/news/refreshNews';
import { getSampleFeeds } from '../news/sampleFeeds';

export async function seedNews(): Promise<void> {
  await refreshNews(await getSampleFeeds(), Date.now());
}
