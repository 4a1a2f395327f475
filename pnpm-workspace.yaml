packages:
  - apps/*
  - packages/*
  - tools/*
confirmModulesPurge: false
ignoredBuiltDependencies:
  - '@nestjs/core'
  - '@scarf/scarf'
  - '@swc/core'
  - esbuild
  - protobufjs
  - unrs-resolver
nodeLinker: hoisted
verifyDepsBeforeRun: install
