// Android's default of 6 MB is too little for a large state's facilities.
exports.storageMegabytes = 50;
