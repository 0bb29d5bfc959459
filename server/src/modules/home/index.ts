import { hasPermission, PERMISSION_KEYS, type Topic } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import type { ServerModule } from '../serverModule';

function canReadSummary({ member }: MemberContext, topic: Topic): boolean {
  const key = PERMISSION_KEYS.find(permissionKey => permissionKey === topic);
  return !key || key === 'sos' || hasPermission(member, `${key}:read`);
}

export const homeModule: ServerModule<'home'> = {
  key: 'home',
  handlers: {
    async getHomeSummary(_request, context) {
      const modules = context.modules.filter(module => canReadSummary(context, module.key));
      return Object.fromEntries(
        await Promise.all(
          modules.map(async module => [module.key, await module.getHomeSummary?.(context)]),
        ),
      );
    },
  },
};
