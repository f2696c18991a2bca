<!-- Android 9 to 11. The same rules as data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="." requireFlags="clientSideEncryption" />
    <include domain="file" path="storage" requireFlags="clientSideEncryption" />
    <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="storage" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
