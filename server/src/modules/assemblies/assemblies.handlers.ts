import { createIdempotently } from '../../http/idempotency';
import type { Handlers } from '../serverModule';
import { listAssemblies } from './assemblies.repository';
import {
  cancelAssembly,
  createAssembly,
  findAssemblyDetail,
  getAssembly,
  updateAssembly,
} from './assemblies.service';
import {
  createMotion,
  deleteMotion,
  findMotionDetail,
  getMotion,
  updateMotion,
} from './motions.service';
import { setAttendance, setUnitPresence } from './presences.service';
import { listProxyCandidates, setProxy } from './proxies.service';
import { listAssemblyUnits } from './roster.service';
import { castVote } from './votes.service';

export const assembliesHandlers: Handlers<'assemblies'> = {
  listAssemblies: ({ query }, context) => listAssemblies(context, query),
  createAssembly: (request, context) =>
    createIdempotently(request, {
      create: id => createAssembly(context, id, request.body),
      findExisting: id => findAssemblyDetail(context, id),
    }),
  getAssembly: ({ params }, context) => getAssembly(context, params.id),
  updateAssembly: ({ params, body }, context) => updateAssembly(context, params.id, body),
  cancelAssembly: ({ params }, context) => cancelAssembly(context, params.id),

  setAssemblyAttendance: ({ params, body }, context) =>
    setAttendance(context, params.id, body.isAttending),
  listAssemblyUnits: ({ params, query }, context) => listAssemblyUnits(context, params.id, query),
  setUnitPresence: ({ params, body }, context) =>
    setUnitPresence(context, params.id, params.unitId, body.isPresent),
  listProxyCandidates: ({ query }, context) => listProxyCandidates(context, query),
  setProxy: ({ params, body }, context) =>
    setProxy(context, params.id, params.unitId, body.memberId),

  createMotion: (request, context) =>
    createIdempotently(request, {
      create: id => createMotion(context, request.params.id, id, request.body),
      async findExisting(id) {
        const motion = await findMotionDetail(context, id);
        return motion?.assemblyId === request.params.id ? motion : undefined;
      },
    }),
  getMotion: ({ params }, context) => getMotion(context, params.id),
  updateMotion: ({ params, body }, context) => updateMotion(context, params.id, body),
  deleteMotion: ({ params }, context) => deleteMotion(context, params.id),
  castVote: ({ params, body }, context) =>
    castVote(context, { ...body, motionId: params.id, unitId: params.unitId }),
};
