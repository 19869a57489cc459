import type { Topic } from '@tallyrun/contract';
import type { Change } from '../database/transaction';
import type { ActingMember } from '../platform/actor';

/** One company's part of a batch of changes, and who may hear of which. */
export class CompanyNews {
  private readonly concerned = new Map<Topic, Set<string | null>>();

  static byCompany(changes: readonly Change[]): Map<string, CompanyNews> {
    const all = new Map<string, CompanyNews>();
    for (const { companyId, topic, memberId } of changes) {
      const news = all.get(companyId) ?? new CompanyNews();
      news.concerned.set(topic, news.concerned.get(topic)?.add(memberId) ?? new Set([memberId]));
      all.set(companyId, news);
    }
    return all;
  }

  topicsFor(member: ActingMember): Topic[] {
    return [...this.concerned.keys()].filter((topic) => this.mayHear(member, topic));
  }

  /** Whether their sign-in, membership or status may have changed. */
  touchesStandingOf(member: ActingMember): boolean {
    return this.isAbout(member, 'members') || this.concerned.has('company');
  }

  private mayHear(member: ActingMember, topic: Topic): boolean {
    if (member.role === 'owner' || topic === 'company' || topic === 'vehicles') return true;
    return topic === 'pool' ? member.status === 'active' : this.isAbout(member, topic);
  }

  private isAbout({ id }: ActingMember, topic: Topic): boolean {
    return this.concerned.get(topic)?.has(id) ?? false;
  }
}
