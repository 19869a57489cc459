import { Controller, StreamableFile } from '@nestjs/common';
import { Input, Serves, type Asked } from '../http/serves';
import { templateFile } from './reading/template';
import { RunImportsService } from './run-imports.service';
import { RunSplitService } from './run-split.service';
import { RunsService } from './runs.service';
import { StopOrderService } from './stop-order.service';

@Controller()
export class RunsController {
  constructor(
    private readonly runs: RunsService,
    private readonly imports: RunImportsService,
    private readonly stopOrder: StopOrderService,
    private readonly splitting: RunSplitService,
  ) {}

  @Serves('getRunTemplate')
  template(@Input() { query }: Asked<'getRunTemplate'>) {
    return new StreamableFile(templateFile(query.language ?? 'en'), {
      type: 'text/csv; charset=utf-8',
      disposition: 'attachment',
    });
  }

  @Serves('readRunFile')
  readFile(@Input() { caller, file }: Asked<'readRunFile'>) {
    return this.imports.readFile(caller, file);
  }

  @Serves('previewRun')
  preview(@Input() { caller, body }: Asked<'previewRun'>) {
    return this.imports.preview(caller, body);
  }

  @Serves('createRun')
  create(@Input() { caller, body }: Asked<'createRun'>) {
    return this.imports.create(caller, body);
  }

  @Serves('listRuns')
  list(@Input() { caller, query }: Asked<'listRuns'>) {
    return this.runs.list(caller, query);
  }

  @Serves('getRun')
  get(@Input() { caller, params }: Asked<'getRun'>) {
    return this.runs.detail(caller, params.id);
  }

  @Serves('getRunRoute')
  route(@Input() { caller, params }: Asked<'getRunRoute'>) {
    return this.stopOrder.route(caller, params.id);
  }

  @Serves('assignRun')
  assign(@Input() { caller, params, body }: Asked<'assignRun'>) {
    return this.runs.assign(caller, params.id, body.assigneeId);
  }

  @Serves('moveStop')
  moveStop(@Input() { caller, params, body }: Asked<'moveStop'>) {
    return this.stopOrder.move(caller, params.id, body);
  }

  @Serves('optimiseRun')
  optimise(@Input() { caller, params, body }: Asked<'optimiseRun'>) {
    return this.stopOrder.optimise(caller, params.id, body);
  }

  @Serves('splitRun')
  split(@Input() { caller, params, body }: Asked<'splitRun'>) {
    return this.splitting.split(caller, params.id, body.assigneeIds);
  }
}
