<!-- Android 7 and 8 have one rule set for cloud backup and device transfer, so both are off. -->
<full-backup-content>
    <exclude domain="database" path="." />
    <exclude domain="external" path="." />
    <exclude domain="file" path="." />
    <exclude domain="root" path="." />
    <exclude domain="sharedpref" path="." />
</full-backup-content>
